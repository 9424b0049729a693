let waiting = [];

/** Each prompt stays up until the test answers it. */
export const authenticator = {
  available: true,
  /** The reason given in each prompt so far. */
  prompts: [],
  checkOwner(reason) {
    authenticator.prompts.push(reason);
    return new Promise((resolve) => waiting.push(resolve));
  },
  async answer(check) {
    if (waiting.length === 0) throw new Error('No prompt is up');
    waiting.shift()(check);
    await new Promise((resolve) => setTimeout(resolve));
  },
};

export function resetAuthenticator() {
  authenticator.prompts = [];
  waiting = [];
}
