// A page cannot stop a screenshot, so in a browser nothing is blocked.
export function blockCapture(_holder: string): Promise<void> {
  return Promise.reject(new Error('A browser cannot block screen capture.'));
}

export function allowCapture(_holder: string): Promise<void> {
  return Promise.resolve();
}

export function withCaptureAllowed<T>(task: () => Promise<T>): Promise<T> {
  return task();
}
