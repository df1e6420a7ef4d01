/**
 * The engine's own formatters, captured before `intlPolyfills` replaces them. They know every
 * locale of the device, whereas the polyfills hold English only.
 */
export const SystemDateTimeFormat = Intl.DateTimeFormat;
export const SystemNumberFormat = Intl.NumberFormat;
