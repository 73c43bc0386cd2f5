export interface Toast {
  kind: 'success' | 'error';
  /** One short sentence: Android shows at most two lines. */
  message: string;
}
