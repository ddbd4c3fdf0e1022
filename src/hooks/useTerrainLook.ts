import {useAppSelector} from '@/hooks/useStore';
import {selectTerrainLook} from '@/store/terrainSlice';

export const useTerrainLook = () => useAppSelector(selectTerrainLook);
