import { z } from 'zod';
import { categories } from '@/src/domain/shop/catalogue';
import { CART_LINES, HIGHEST_PRICE_CENTS, MOST_STOCK, PRODUCT_PICTURES } from '@/src/domain/shop/limits';
import { idParamsSchema, idSchema, nameSchema, noteSchema, pageSchema } from '../common';
import type { EndpointTable } from '../endpoint';
import { imageRefSchema } from '../images';
import { listQuerySchema } from '../staff';

export const priceSchema = z.int().min(1).max(HIGHEST_PRICE_CENTS);

/** A price as staff type it, turned into cents. */
export const yuanSchema = z
  .number()
  .refine((yuan) => Number(yuan.toFixed(2)) === yuan, 'shop.two_decimals')
  .transform((yuan) => Math.round(yuan * 100))
  .pipe(priceSchema);

export const productFieldsSchema = z.object({
  name: nameSchema,
  description: noteSchema,
  category: z.enum(categories),
  priceCents: priceSchema,
  /** What can still be ordered. Orders that are placed have taken theirs. */
  stock: z.int().min(0).max(MOST_STOCK),
  images: z.array(imageRefSchema).max(PRODUCT_PICTURES),
  onSale: z.boolean(),
});
export type ProductFields = z.infer<typeof productFieldsSchema>;

/** A product as lists and the cart show it. */
const listingSchema = z.object({
  id: idSchema,
  name: z.string(),
  image: imageRefSchema.nullable(),
  priceCents: z.int(),
  stock: z.int(),
});
export type Listing = z.infer<typeof listingSchema>;

const productSchema = productFieldsSchema.extend(listingSchema.shape);
export type Product = z.infer<typeof productSchema>;

const productQuerySchema = listQuerySchema.extend({ category: z.enum(categories).optional() });
export type ProductQuery = z.infer<typeof productQuerySchema>;

export const productEndpoints = {
  'GET /products': {
    summary: 'Products on sale, newest first',
    query: productQuerySchema,
    reply: pageSchema(listingSchema),
  },
  'GET /products/:id': {
    summary: 'One product. Only staff see one that is off sale',
    params: idParamsSchema,
    reply: productSchema,
  },
  'POST /products/lookup': {
    summary: "The present price and stock of a cart's products, leaving out those off sale",
    body: z.object({ ids: z.array(idSchema).max(CART_LINES) }),
    reply: z.object({ listings: z.array(listingSchema) }),
  },
  'GET /staff/products': {
    summary: 'All products, on sale or not',
    access: 'staff',
    query: productQuerySchema,
    reply: pageSchema(productSchema),
  },
  'PUT /staff/products/:id': {
    summary:
      'Add a product, or change the fields that differ from `seen`. A new count is refused if the stock has moved',
    access: 'staff',
    params: idParamsSchema,
    body: productFieldsSchema.extend({ seen: productFieldsSchema.partial() }),
    reply: productSchema,
  },
} satisfies EndpointTable;
