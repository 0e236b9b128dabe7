/** The `boxShadow` of elements above the content: the tab bar and toasts. */
export const FLOATING_SHADOW = '0 6px 20px rgba(10, 10, 11, 0.1)';
