/** An active audio session is enough here. */
export const holdAudioFocus = (_isHeld: boolean) => {};
