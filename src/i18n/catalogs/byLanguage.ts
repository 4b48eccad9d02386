import type { Catalog, Translation } from '../Catalog';
import type { InterfaceLanguage } from '../languages';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import { zh } from './zh';

type Catalogs = { [Language in InterfaceLanguage]: Translation<Catalog, Language> };

export const CATALOGS: Catalogs = { en, es, fr, de, ja, ko, zh };
