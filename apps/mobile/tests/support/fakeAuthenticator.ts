export function resetAuthenticator() {}
