/** What the home screen and the lock screen were given. */
export const homeScreen = { plans: [], hints: [], activitiesAllowed: true };

export const homeWidgets = {
  available: true,
  show: async (plan) => void homeScreen.plans.push(plan),
  async showLiveActivity(count, plan) {
    if (count > 0 && !homeScreen.activitiesAllowed) throw new Error('Live activities are turned off');
    homeScreen.hints.push({ count, plan });
  },
};

export function resetWidgets() {
  Object.assign(homeScreen, { plans: [], hints: [], activitiesAllowed: true });
}
