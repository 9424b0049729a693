export function resetCloud() {}
