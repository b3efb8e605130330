import { createTextKey } from '../layout/normalize-text';
import { splitList } from '../words/word-list';

const CITY_KEYS = new Set(
  splitList(`new york, brooklyn, manhattan, los angeles, hollywood, chicago, houston, phoenix,
    philadelphia, san antonio, san diego, san francisco, san jose, santa monica, dallas, austin,
    seattle, denver, washington, boston, las vegas, portland, atlanta, miami, orlando, new orleans,
    honolulu, springfield, toronto, montréal, vancouver, calgary, ottawa, london, manchester, birmingham,
    liverpool, leeds, bristol, glasgow, edinburgh, dublin, berlin, hamburg, münchen, köln,
    frankfurt, stuttgart, düsseldorf, leipzig, dresden, wien, salzburg, zürich, genève, basel, bern,
    luzern, paris, lyon, marseille, bruxelles, amsterdam, rotterdam, madrid, barcelona, lisboa,
    roma, milano, firenze, venezia, praha, brno, warszawa, kraków, stockholm, oslo, københavn,
    helsinki, mumbai, delhi, new delhi, bangalore, bengaluru, chennai, kolkata, hyderabad, pune,
    gurgaon, dubai, kuala lumpur, hong kong, bangkok, jakarta, manila, tokyo, sydney, melbourne,
    brisbane, perth, auckland, cape town, johannesburg`).map(createTextKey),
);

export function isCity(key: string): boolean {
  return CITY_KEYS.has(key);
}
