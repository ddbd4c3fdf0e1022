let frame: HTMLIFrameElement | undefined;

/** expo-print would print the page that shows the app. */
export const printPdf = async (name: string, bytes: Uint8Array) => {
  // The frame must outlive the print dialog, whose end is not reported.
  if (frame) URL.revokeObjectURL(frame.src);
  frame?.remove();
  const file = new File([bytes as Uint8Array<ArrayBuffer>], name, {
    type: 'application/pdf',
  });
  frame = document.createElement('iframe');
  frame.hidden = true;
  frame.src = URL.createObjectURL(file);
  frame.onload = () => frame?.contentWindow?.print();
  document.body.append(frame);
};
