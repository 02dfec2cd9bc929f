export const mistyped = (code) => (code === '000000' ? '111111' : '000000');

async function proofFrom(api, asking) {
  const { body } = await asking;
  return { challengeId: body.challengeId, code: api.sms.lastCodeFor(body.phone) };
}

/** Asks for a code as a user from `signIn()`, and resolves to the right answer. */
export const ownProof = (api, user, purpose) =>
  proofFrom(api, user.call('POST /me/codes', { body: { purpose } }));

export const newNumberProof = (api, user, phone) =>
  proofFrom(api, user.call('POST /me/phone-change/codes', { body: { phone } }));
