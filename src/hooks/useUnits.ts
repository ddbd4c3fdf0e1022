import {useAppSelector} from '@/hooks/useStore';

export const useUnits = () => useAppSelector(state => state.settings.units);
