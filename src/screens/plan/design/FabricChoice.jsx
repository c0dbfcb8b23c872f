import { FabricSwatch } from '../../../components/stash/FabricSwatch.jsx';
import { IconTile } from '../IconTile.jsx';
import { PlanSwatch } from '../PlanSwatch.jsx';
import { PictureChoice } from './PictureChoice.jsx';

const STASH_SWATCH_SIZE = 48;
const SOLID_SWATCH_SIZE = 40;

const getRole = isMixing => (isMixing ? 'checkbox' : 'radio');

/** `item` is a stash fabric, or null for the button that searches the stash. */
export function StashChoice({ item, isMixing, ...props }) {
  if (!item) {
    return (
      <PictureChoice role="button" label="Search" {...props}>
        <IconTile icon="magnify" size={STASH_SWATCH_SIZE} />
      </PictureChoice>
    );
  }
  return (
    <PictureChoice role={getRole(isMixing)} label={item.name} numberOfLines={1} {...props}>
      <FabricSwatch fabric={item} size={STASH_SWATCH_SIZE} />
    </PictureChoice>
  );
}

/** Exchanges the stash and the plain colors where only one of them fits. */
export function SourceSwitch({ isStashShown, onPress }) {
  return (
    <PictureChoice role="button" label={isStashShown ? 'Colors' : 'Stash'} onPress={onPress}>
      <IconTile
        icon={isStashShown ? 'palette-outline' : 'archive-outline'}
        size={isStashShown ? STASH_SWATCH_SIZE : SOLID_SWATCH_SIZE}
      />
    </PictureChoice>
  );
}

/** `item` is one of SOLIDS. */
export function SolidChoice({ item, isMixing, ...props }) {
  return (
    <PictureChoice role={getRole(isMixing)} label={item.name} numberOfLines={1} {...props}>
      <PlanSwatch fabric={item} size={SOLID_SWATCH_SIZE} />
    </PictureChoice>
  );
}
