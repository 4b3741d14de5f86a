import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { useErrorMap } from '../../../src/hooks/shared/useErrorMap';
import { createTranslator } from '../../../src/i18n/createTranslator';

const translator = createTranslator('en');

function EnglishProvider({ children }) {
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}

/** Parses with the messages that an English interface shows. */
export function parseInEnglish(schema, values) {
  const { result } = renderHook(useErrorMap, { wrapper: EnglishProvider });
  return schema.safeParse(values, { error: result.current });
}
