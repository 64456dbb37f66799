/** The content of a toast. */
export type Notice = { message: string; isError?: boolean };

/** Hooks cannot import components, so the caller passes `showToast`. */
export type ShowNotice = (notice: Notice) => void;
