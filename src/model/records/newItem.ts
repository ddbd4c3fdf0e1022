/** The fields that every new item starts with. It sorts after older ones. */
export const newItemBase = (id: string, name: string, now: number) => ({
  id,
  folderId: null,
  name,
  note: '',
  sort: now,
  isVisible: true,
  createdAt: now,
});
