// Only Android calls back into the app to draw a widget. See registerTask.android.ts.
export {};
