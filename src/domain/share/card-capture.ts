export type CardCapture = object;
