// SEAM(formats)
/** With no ids, exports everything. */
export const ExportDialog = (_: {
  ids?: string[];
  isOpen: boolean;
  onClose: () => void;
}) => null;
