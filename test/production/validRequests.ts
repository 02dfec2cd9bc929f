import { createHash, randomUUID } from 'node:crypto';
import { ask, putComment, putPost } from '../support/community';
import { makePicture, uploadPicture } from '../support/images';
import { freshPhone } from '../support/phones';
import { pushCreating } from '../support/pushes';
import { aBuilding, aProject } from '../support/rows';
import { addProduct, checkOut, COMPANY, productFields, RECIPIENT, SHIPMENT } from '../support/shop';

/** It is in everything of the owner's that no other user may read. */
export const PRIVATE = 'for the owner alone';

/** Gives an owner one of everything, and resolves to a well-formed request about it for each endpoint that takes input. */
export async function validRequests(owner, staff) {
  const image = await uploadPicture(owner);
  const product = await addProduct(staff);
  const order = (await checkOut(owner, [product], { recipient: { ...RECIPIENT, address: PRIVATE } })).body;
  const post = (await putPost(owner)).body;
  const comment = (await putComment(owner, post)).body;
  const [projectId, messageId, planId] = [randomUUID(), randomUUID(), randomUUID()];
  const plan = { tier: 'vip', days: 30, priceCents: 3000, onSale: true };
  await ask(owner, { id: messageId, text: PRIVATE });
  await owner.call('POST /sync/push', {
    body: pushCreating('project', aProject({ name: PRIVATE }), projectId),
  });
  await staff.call('PUT /staff/plans/:id', { params: { id: planId }, body: plan });
  const [book] = (await staff.call('GET /staff/books')).body.items;
  const bytes = await makePicture();

  const at = ({ id }, parts = {}) => ({ params: { id }, ...parts });
  const page = { query: { cursor: '1', search: 'a' } };
  const proof = { body: { challengeId: randomUUID(), code: '123456' } };
  const remark = { body: { text: 'A remark' } };
  const lines = [{ productId: product.id, quantity: 1, priceCents: product.priceCents }];

  return {
    'POST /auth/codes': { body: { countryCode: '+86', phone: freshPhone() } },
    'POST /auth/sessions': proof,
    'PATCH /me': { body: { nickname: 'Surveyor', avatar: image } },
    'POST /me/codes': { body: { purpose: 'old_phone' } },
    'POST /me/phone-change': proof,
    'POST /me/phone-change/codes': { body: { phone: freshPhone() } },
    'PUT /me/phone': proof,
    'POST /me/deletion': proof,

    'POST /sync/push': { body: pushCreating('building', aBuilding({ projectId })) },
    'POST /sync/pull': { body: { after: 0, newest: null } },
    'PUT /images/:id': at(image, {
      query: { checksum: createHash('sha256').update(bytes).digest('hex') },
      body: bytes,
      headers: { 'content-type': 'application/octet-stream' },
    }),
    'POST /images/lacking': { body: { ids: [image.id] } },
    'GET /images/:id/:size': { params: { id: image.id, size: 'full' } },
    'DELETE /images/:id': at(image),

    'GET /books/hits': { query: { phrase: '乾', skip: 0, take: 5, bookId: book.id } },
    'GET /books/:id/contents': at(book, { query: { version: book.version } }),
    'GET /books/:id/passages': at(book, { query: { version: book.version, first: 0, last: 0 } }),
    'GET /staff/books': page,
    'PUT /staff/books/:id': at(book, { body: book }),

    'GET /posts': { query: { cursor: '1', scope: 'own' } },
    'GET /posts/:id': at(post),
    'PUT /posts/:id': at(post, { body: { text: 'A note', images: [image] } }),
    'GET /posts/:id/comments': at(post, page),
    'PUT /comments/:id': at(comment, { body: { postId: post.id, text: 'A remark' } }),
    'POST /reports': { body: { kind: 'post', id: post.id, reason: 'spam', note: '' } },
    'DELETE /comments/:id': at(comment),
    'DELETE /posts/:id': at(post),
    'GET /blocks': page,
    'PUT /blocks/:id': at(owner.user),
    'DELETE /blocks/:id': at(owner.user),
    'GET /staff/reports': { query: { cursor: '1', status: 'hidden' } },
    'POST /staff/rulings': { body: { kind: 'post', id: post.id, ruling: 'restore' } },

    'POST /membership/standing': { body: { utcOffsetMin: 480 } },
    'PUT /membership/order': { body: { ...plan, id: planId } },
    'POST /membership/receipts': { body: { receipts: ['e30.e30'] } },
    'PUT /staff/plans/:id': at({ id: planId }, { body: plan }),
    'GET /staff/users/:id/membership': at(owner.user),

    'GET /products': page,
    'GET /products/:id': at(product),
    'POST /products/lookup': { body: { ids: [product.id] } },
    'GET /orders': page,
    'GET /orders/:id': at(order),
    'PUT /orders/:id': at(order, { body: { lines, recipient: RECIPIENT } }),
    'PUT /orders/:id/invoice': at(order, { body: COMPANY }),
    'POST /orders/:id/cancel': at(order),
    'GET /staff/products': page,
    'PUT /staff/products/:id': at(product, { body: productFields() }),
    'PUT /staff/payment-terms': { body: { instructions: 'By transfer', payWithinHours: 48 } },
    'GET /staff/orders': { query: { ...page.query, queue: 'all', userId: owner.user.id } },
    'GET /staff/orders/:id': at(order),
    'POST /staff/orders/:id/settle': at(order),
    'POST /staff/orders/:id/ship': at(order, { body: SHIPMENT }),
    'POST /staff/orders/:id/track': at(order, remark),
    'POST /staff/orders/:id/deliver': at(order),
    'POST /staff/orders/:id/cancel': at(order, remark),
    'POST /staff/orders/:id/invoice': at(order, remark),
    'GET /staff/actions': { query: { ...page.query, subjectId: order.id } },

    'GET /support/messages': { query: { after: 0, before: 9 } },
    'PUT /support/messages/:messageId': { params: { messageId }, body: { text: 'A question', image } },
    'POST /support/read': { body: { upTo: 1 } },
    'GET /staff/threads': page,
    'GET /staff/threads/:id': at(owner.user),
    'GET /staff/threads/:id/messages': at(owner.user, { query: { after: 0, before: 9 } }),
    'PUT /staff/threads/:id/messages/:messageId': {
      params: { id: owner.user.id, messageId: randomUUID() },
      body: { text: 'An answer', image: null },
    },
    'POST /staff/threads/:id/read': at(owner.user, { body: { upTo: 1 } }),
    'POST /staff/threads/:id/done': at(owner.user, { body: { upTo: 1 } }),
  };
}
