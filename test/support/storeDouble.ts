/** Stands in for the Swift and Kotlin module. A test sets what the next purchase does. */
export function createStoreDouble() {
  const listeners = new Set();
  return {
    isReachable: true,
    owned: [],
    nextPurchase: { reply: 'ok', state: 'purchased' },
    reach() {
      if (!this.isReachable) throw new Error('The store could not be reached');
    },
    async price(productId) {
      this.reach();
      return productId === 'pro_lifetime' ? '€7.49' : null;
    },
    async purchase(productId) {
      this.reach();
      const { reply, state } = this.nextPurchase;
      if (state) this.owned.push({ productId, state, token: 'token', isSettled: false });
      return reply;
    },
    async purchases() {
      this.reach();
      return this.owned.map((purchase) => ({ ...purchase }));
    },
    async settle(token) {
      this.owned.find((purchase) => purchase.token === token).isSettled = true;
    },
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    announce: () => listeners.forEach((listener) => listener()),
  };
}
