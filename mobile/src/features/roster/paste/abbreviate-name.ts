import { MAX_DISPLAY_NAME_LENGTH } from '@classroom/domain/limits';

import { truncateName } from './truncate-name';

export type NameOrder = 'givenFirst' | 'familyFirst';

const LEADING_PARTICLES_PATTERN =
  /^(?:(?:al|bin|da|de|del|della|den|der|di|dos|du|el|la|las|los|van|von) )+/i;
// Skips modifier letters, such as the Hawaiian okina.
const INITIAL_PATTERN = /[\p{Lu}\p{Ll}\p{Lo}]\p{M}{0,2}/u;
// A full name without a space: "MiraOakes" but not "DeShawn", or a Chinese, Japanese or Korean one.
const UNSPACED_FIRST_WORD_PATTERN =
  /^\p{Lu}\p{Ll}{2,}(?=\p{Lu}\p{Ll}\S*$)|^[\u4E00-\u9FFF\uAC00-\uD7A3](?=\p{Lo}{2,4}$)/u;

/** Returns the given and family initials of `name`. One word is a nickname and is kept. */
export function abbreviateName(name: string, nameOrder: NameOrder): string {
  const spacedName = name.replace(UNSPACED_FIRST_WORD_PATTERN, '$& ');
  const nameParts = spacedName.includes(' ') ? splitName(spacedName, nameOrder) : [];
  return nameParts.map(getInitial).join('') || truncateName(name, MAX_DISPLAY_NAME_LENGTH);
}

function splitName(name: string, nameOrder: NameOrder): [givenName: string, familyName: string] {
  if (name.includes(', ')) {
    const [familyName = '', givenName = ''] = name.split(', ');
    return [givenName, removeParticles(familyName)];
  }
  if (nameOrder === 'givenFirst') {
    const lastSpaceIndex = name.lastIndexOf(' ');
    return [name.slice(0, lastSpaceIndex), name.slice(lastSpaceIndex + 1)];
  }
  // In "Du Wei", the word that looks like a particle is the whole family name.
  const shortName = removeParticles(name);
  const [familyName = '', givenName = ''] = (shortName.includes(' ') ? shortName : name).split(' ');
  return [givenName, familyName];
}

function removeParticles(name: string): string {
  return name.replace(LEADING_PARTICLES_PATTERN, '');
}

function getInitial(name: string): string {
  return INITIAL_PATTERN.exec(name)?.[0].toUpperCase() ?? '';
}
