import { getLocalisedText, type ModuleVersion } from '@lanyard/domain/entities/moduleVersion';

export function getModuleTitle(version: ModuleVersion, language = version.sourceLanguage): string {
  return getLocalisedText(version.title, language, version.sourceLanguage);
}
