import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MAX_SEARCH_LENGTH } from '../../../domain/staff/schemas';
import { useStaffQuery } from '../../hooks/useStaffQuery';
import { ErrorNotice } from '../Notice';
import { CaptionedText, MutedText } from '../TextValues';
import { FieldFrame } from './FieldFrame';
import styles from './fields.module.css';
import { useField, type FieldProps } from './useField';

const MIN_SEARCH_LENGTH = 2;
const MAX_VISIBLE_MATCHES = 4;

/** Searches for a customer. The field's value is the chosen user id, or ''. */
export function CustomerField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output>,
) {
  const { controlProps, frameProps } = useField(props);
  const {
    name,
    value: userId,
    onChange: setUserId,
    ...inputProps
  } = controlProps;
  const [search, setSearch] = useState('');
  const isSearching = search.trim().length >= MIN_SEARCH_LENGTH;
  const { data, error } = useStaffQuery(
    'listCustomers',
    { search },
    { enabled: isSearching, placeholderData: keepPreviousData },
  );
  const matches = isSearching
    ? data?.items.slice(0, MAX_VISIBLE_MATCHES)
    : undefined;

  return (
    <FieldFrame {...frameProps}>
      <input
        {...inputProps}
        className={styles.control}
        placeholder="E-mail, legal name or user ID"
        autoComplete="off"
        maxLength={MAX_SEARCH_LENGTH}
        value={search}
        onChange={event => {
          setSearch(event.target.value);
          setUserId('');
        }}
      />
      <ErrorNotice error={error} />
      {matches?.length === 0 && <MutedText>No customer matches.</MutedText>}
      <div className={styles.options} role="radiogroup" aria-label="Matches">
        {matches?.map(({ id, email, legalName }) => (
          <label key={id}>
            <input
              type="radio"
              name={name}
              checked={id === userId}
              onChange={() => setUserId(id)}
            />
            <CaptionedText text={email} caption={legalName ?? 'Not verified'} />
          </label>
        ))}
      </div>
    </FieldFrame>
  );
}
