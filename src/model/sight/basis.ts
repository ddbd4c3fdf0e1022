import {Mesh, type MeshCode} from '@/model/elevation/types';
import type {Basis} from '@/model/sight/types';

/** Gathers which meshes a result used, as its heights are read. */
export const createBasisLog = () => {
  const meshes = new Set<MeshCode>();
  let finestM = Infinity;
  let coarsestM = 0;
  return {
    add: (mesh: MeshCode, spacingM: number) => {
      meshes.add(mesh);
      if (mesh === Mesh.unknown || mesh === Mesh.sea) return;
      if (spacingM < finestM) finestM = spacingM;
      if (spacingM > coarsestM) coarsestM = spacingM;
    },
    basis: (): Basis => ({
      meshes: [...meshes].filter(mesh => mesh > Mesh.sea).sort(),
      spacingM: [Math.min(finestM, coarsestM), coarsestM],
      hasGaps: meshes.has(Mesh.unknown),
    }),
  };
};
