import { randomUUID } from 'node:crypto';
import { fileReport } from '@/server/community/moderation';
import { publishComment, publishPost } from '@/server/community/publishing';
import type { ServerContext } from '@/server/context';
import { storeImageBytes } from '@/server/images/storing';
import { sendMessage } from '@/server/support/desk';
import { testLogins, type TestLogin } from '../auth/logins';
import type { SampleUsers } from '../server/sampleUsers';
import { brassLuopan } from '../shop/drawings/compasses';
import { picturesOf } from '../shop/drawings/studio';
import { courtyardPlan, hall, ridge, roundHouse } from './scenes';

interface SamplePost {
  by: TestLogin;
  hoursAgo: number;
  text: string;
  pictures?: string[];
  comments?: [TestLogin, string][];
  reportedBy?: TestLogin[];
}

const posts: SamplePost[] = [
  {
    by: 'staff',
    hoursAgo: 120,
    text: 'Welcome. Share sites, methods and questions here. Ask the owners before you post a private house or grave.\n欢迎分享现场、方法和疑问。发布私宅或墓地之前，请先征得主人同意。',
  },
  {
    by: 'expired',
    hoursAgo: 70,
    text: 'Lucky charms, half price, wealth guaranteed! 开运摆件半价，包你发财！',
    reportedBy: ['sample', 'member', 'staff'],
  },
  {
    by: 'expired',
    hoursAgo: 50,
    text: '家里传下来的铜面罗盘，和手机读数总差两度左右。是该校准手机，还是磁针老了？',
    pictures: picturesOf(brassLuopan),
    comments: [['member', '先到空旷处，把两者分开一米以上再比。手机里的磁铁会带偏磁针。']],
  },
  {
    by: 'member',
    hoursAgo: 26,
    text: '圆楼外墙下卫星遮挡严重，一直是浮点解。退到门前空地，沿中轴线测了两点，相距 30 米，坐向就稳了。',
    pictures: [roundHouse],
  },
  {
    by: 'sample',
    hoursAgo: 3,
    text: 'Surveyed the north courtyard today. Beside the iron gate the compass was 6° out, so I took the axis from two RTK points instead.',
    pictures: [hall, courtyardPlan, ridge],
    comments: [
      ['member', 'How far apart were the two points?'],
      ['sample', 'About 24 m, from the hall steps to the gate. Both were fixed.'],
    ],
  },
];

const messages: [thread: TestLogin, by: TestLogin, text: string][] = [
  ['sample', 'sample', 'My receiver stays on Float beside the main hall. What should I check?'],
  [
    'sample',
    'staff',
    'Eaves hide much of the sky. Step a few metres into the open, and check the age of corrections in RTK Connect.',
  ],
  ['member', 'member', '你好，我的订单已经付款，请问什么时候发货？'],
];

const avatars: [TestLogin, string][] = [
  ['sample', hall],
  ['member', roundHouse],
  ['expired', courtyardPlan],
  ['staff', ridge],
];

async function addProfile(
  context: ServerContext,
  userId: string,
  nickname: string,
  svg: string,
): Promise<void> {
  const avatar = await storeImageBytes(context, userId, Buffer.from(svg));
  await context.pool.query('update users set nickname = $2, avatar = $3 where id = $1', [
    userId,
    nickname,
    avatar,
  ]);
}

async function addPost(context: ServerContext, users: SampleUsers, sample: SamplePost): Promise<void> {
  const { pool } = context;
  const { by, hoursAgo, text, pictures = [], comments = [], reportedBy = [] } = sample;
  const backdate = (table: string, id: string, hours: number): Promise<unknown> =>
    pool.query(`update ${table} set created_at = now() - make_interval(hours => $2) where id = $1`, [
      id,
      hours,
    ]);

  const images = await Promise.all(
    pictures.map((svg) => storeImageBytes(context, users[by].id, Buffer.from(svg))),
  );
  const { id } = await publishPost(pool, users[by].id, randomUUID(), { text, images });
  await backdate('posts', id, hoursAgo);
  for (const [at, [login, said]] of comments.entries()) {
    const comment = await publishComment(pool, users[login].id, randomUUID(), { postId: id, text: said });
    await backdate('comments', comment.id, hoursAgo - at - 1);
  }
  for (const login of reportedBy) {
    await fileReport(pool, users[login].id, { kind: 'post', id, reason: 'spam', note: '' });
  }
}

export async function addCommunitySamples(context: ServerContext, users: SampleUsers): Promise<void> {
  await Promise.all(
    avatars.map(([login, svg]) => addProfile(context, users[login].id, testLogins[login].label, svg)),
  );
  for (const post of posts) await addPost(context, users, post);
  for (const [thread, by, text] of messages) {
    const message = {
      id: randomUUID(),
      threadUserId: users[thread].id,
      fromAgent: by !== thread,
      text,
      image: null,
    };
    await sendMessage(context.pool, users[by].id, message);
  }
}
