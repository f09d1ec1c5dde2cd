import { useLayoutEffect, useState, type ReactNode } from 'react';
import { DesignProvider } from '../components/DesignProvider';
import { i18n, resolveInterfaceLanguage } from './i18n';
import { useLanguage } from './useLanguage';

/** Shows `children` in `language` and its direction, or in English when the interface lacks it. */
export function LocalisedDesignProvider({ language, children }: { language: string; children: ReactNode }) {
  const interfaceLanguage = resolveInterfaceLanguage(language);
  const { language: currentLanguage, direction } = useLanguage();
  // The first render waits for the language, or every screen would render in the previous one first.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && currentLanguage === interfaceLanguage) setIsReady(true);

  useLayoutEffect(() => {
    if (i18n.language !== interfaceLanguage) void i18n.changeLanguage(interfaceLanguage);
  }, [interfaceLanguage]);

  if (!isReady) return null;
  return <DesignProvider direction={direction}>{children}</DesignProvider>;
}
