import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '@/src/contract/shop';
import { Facts, type Fact } from '../ui/Facts';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';

/** The invoice request, if there is one, and `children` for what can be done about it. */
export function InvoiceSection({ order, children }: { order: Order; children?: ReactNode }): ReactNode {
  const { t } = useTranslation('shop');
  const { invoice, invoiceNumber, status } = order;
  if (!invoice || (status === 'cancelled' && !invoiceNumber)) {
    return children && <Section title={t('invoice.title')}>{children}</Section>;
  }

  const facts: Fact[] = [
    [t(`invoice.name.${invoice.kind}`), invoice.title],
    [t('invoice.tax_id'), invoice.taxId],
    [t('invoice.email'), invoice.email],
    [t('invoice.number'), invoiceNumber],
  ];
  const pill = invoiceNumber ? (
    <Pill tone="success" label={t('invoice.issued')} />
  ) : (
    <Pill tone="warning" label={t('invoice.requested')} />
  );
  return (
    <Section title={t('invoice.title')} action={pill}>
      <Panel className="px-4 py-1">
        <Facts facts={facts.filter(([, value]) => value)} />
      </Panel>
      {children}
    </Section>
  );
}
