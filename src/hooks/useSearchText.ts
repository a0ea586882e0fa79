import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { FieldBinding } from './useForm';

const SEARCH_DEBOUNCE_MS = 350;

export interface SearchText {
  field: FieldBinding<string>;
  /** Follows the field once typing pauses, so a word costs one query. */
  searchText: string;
}

export function useSearchText(): SearchText {
  const [value, onChange] = useState('');
  const [searchText] = useDebounce(value.trim(), SEARCH_DEBOUNCE_MS);
  return { field: { value, onChange }, searchText };
}
