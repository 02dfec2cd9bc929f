/** The simulator's one-tap accounts. Each feature's samples fill them in. */
export const testLogins = {
  empty: { label: 'Empty account', phone: '+8613900000001' },
  sample: { label: 'Sample site', phone: '+8613900000002' },
  member: { label: 'Member', phone: '+8613900000003' },
  expired: { label: 'Expired member', phone: '+8613900000004' },
  staff: { label: 'Staff', phone: '+8613900000005' },
};

export type TestLogin = keyof typeof testLogins;
