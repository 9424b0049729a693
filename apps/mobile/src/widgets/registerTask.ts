// Only Android calls back into the app to draw a widget. Its twin of this file registers for that.
export {};
