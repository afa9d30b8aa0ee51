import { SPECIES_LABELS } from '../../domain/labels';
import { SPECIES_ICONS } from '../../styles/icons';
import { SPECIES } from '../../validation/items';

export const SPECIES_OPTIONS = SPECIES.map((species) => ({
  value: species,
  label: SPECIES_LABELS[species],
  icon: SPECIES_ICONS[species].icon,
}));
