import { useLayoutEffect, type ReactNode } from 'react';
import { DesignProvider } from '../components/DesignProvider';
import { i18n, resolveInterfaceLanguage } from './i18n';
import { useLanguage } from './useLanguage';

/** Shows `children` in `language` and its direction, or in English when the interface lacks it. */
export function LocalisedDesignProvider({ language, children }: { language: string; children: ReactNode }) {
  const interfaceLanguage = resolveInterfaceLanguage(language);
  const { direction } = useLanguage();

  useLayoutEffect(() => {
    void i18n.changeLanguage(interfaceLanguage);
  }, [interfaceLanguage]);

  return <DesignProvider direction={direction}>{children}</DesignProvider>;
}
