import type { BookEdit, StaffBook } from '@/src/contract/classics';
import { useRefresh } from '../useApi';
import { useContractForm, type ContractForm } from '../useContractForm';
import { useAccount } from '../useServices';

export function useBookForm(book: StaffBook, onSaved: () => void): ContractForm<BookEdit, BookEdit> {
  const { api } = useAccount();
  const refresh = useRefresh();
  return useContractForm({
    schema: ({ bookEditSchema }) => bookEditSchema,
    initial: book,
    async onValid(body) {
      await api.call('PUT /staff/books/:id', { params: { id: book.id }, body });
      await refresh('GET /staff/books', 'GET /books');
      onSaved();
    },
  });
}
