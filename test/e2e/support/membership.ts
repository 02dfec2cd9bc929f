/** Gives the signed-in user a tier, on the server and on this device. */
export const makeMember = async (page, tier = 'svip', daysLeft = 365) => {
  const account = await page.waitForFunction(() => {
    const services = globalThis.ziwuSimulator?.services;
    return services?.state.get(services.session.accountAtom);
  });
  await account.evaluate(
    async ({ api, membership }, data) => {
      await api.send({ method: 'PUT', url: '/dev/membership', data });
      await membership.refresh();
    },
    { tier, daysLeft },
  );
};

export const expireMembership = (page, tier = 'svip') => makeMember(page, tier, -1);

export const upsell = (page) => page.getByRole('dialog', { name: /^Unlock with/ });
