// SEAM(data)
export const EditorScreen = (_: {id?: string}) => null;
