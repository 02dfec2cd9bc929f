import type { Page } from '@/src/contract/common';
import type { Listing, Product, ProductFields, ProductQuery } from '@/src/contract/shop';
import { fold } from '@/src/domain/classics/fold';
import { PAGE_LIMIT, pageOf, wordPatterns } from '../database/lists';
import { queryAll, queryFirst, queryIds, queryOne, type Db, type Transaction } from '../database/pool';

const LISTING = 'id, name, images -> 0 as image, price_cents as "priceCents", stock';
const PRODUCT = `${LISTING}, description, category, images, on_sale as "onSale"`;

/** Searches compare folded text, as the library's do, so that 羅盤 finds 罗盘. */
const foldWords = (search: string): string => search.split(/\s+/).map(fold).join(' ');

export async function listProducts(
  db: Db,
  { search = '', category, cursor }: ProductQuery,
  scope: 'onSale' | 'all',
): Promise<Page<Product>> {
  const rows = await queryAll<Product & { serial: number }>(
    db,
    `select ${PRODUCT}, serial from products
     where (on_sale or $1) and ($2::text is null or category = $2) and ($3::bigint is null or serial < $3)
       and search_text ilike all($4)
     order by serial desc ${PAGE_LIMIT}`,
    [scope === 'all', category, cursor, wordPatterns(foldWords(search))],
  );
  return pageOf(rows, ({ serial }) => serial);
}

export function findProduct(db: Db, id: string): Promise<Product | undefined> {
  return queryFirst<Product>(db, `select ${PRODUCT} from products where id = $1`, [id]);
}

export function findListings(db: Db, ids: string[]): Promise<Listing[]> {
  return queryAll<Listing>(db, `select ${LISTING} from products where id = any($1) and on_sale`, [ids]);
}

/** Every transaction locks products in the order of their ids, so no two can wait for each other. */
export function lockProducts(tx: Transaction, ids: string[]): Promise<Product[]> {
  return queryAll<Product>(tx, `select ${PRODUCT} from products where id = any($1) order by id for update`, [
    ids,
  ]);
}

export function storeProduct(db: Db, id: string, fields: ProductFields): Promise<Product> {
  const { name, description, category, priceCents, stock, images, onSale } = fields;
  const searchText = `${fold(name)} ${fold(description)}`;
  return queryOne<Product>(
    db,
    `insert into products (id, name, description, search_text, category, price_cents, stock, images, on_sale)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     on conflict (id) do update set name = $2, description = $3, search_text = $4, category = $5,
       price_cents = $6, stock = $7, images = $8, on_sale = $9
     returning ${PRODUCT}`,
    [id, name, description, searchText, category, priceCents, stock, JSON.stringify(images), onSale],
  );
}

export async function isProductPicture(db: Db, id: string): Promise<boolean> {
  return (
    (await db.query('select from products where images @> $1', [JSON.stringify([{ id }])])).rowCount !== 0
  );
}

export function picturesOfProducts(db: Db, imageIds: string[]): Promise<string[]> {
  return queryIds(
    db,
    `select image ->> 'id' as id from products, jsonb_array_elements(images) image where image ->> 'id' = any($1)`,
    [imageIds],
  );
}
