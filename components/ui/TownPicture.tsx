import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { pictureUrl } from '@/lib/queries/pictures';
import { selectAreTextsComing } from '@/store/dashboard/selectors';
import { pictureLoaded, selectLoadedUrl } from '@/store/pictures/slice';
import { Picture, type PictureProps } from './Picture';

type Props = Pick<PictureProps, 'shape' | 'icon' | 'tone' | 'label'> & { pictureKey: string | null };

/** One that has never loaded waits for the texts, since on a thin link its download would take their share. */
export function TownPicture({ pictureKey, ...look }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const loadedUrl = useAppSelector((state) => selectLoadedUrl(state, pictureKey));
  // Once started it stays, so later checks neither hide it nor draw it again.
  const [hasStarted, setHasStarted] = useState(false);
  const mustWait = useAppSelector(
    (state) => !hasStarted && (state.pictures.isLaunching || selectAreTextsComing(state)),
  );
  if (!mustWait && !hasStarted) setHasStarted(true);

  // The stored address spares a launch from loading the SDK before its first screen.
  const url = mustWait ? loadedUrl : pictureKey && pictureUrl(pictureKey);
  return (
    <Picture
      {...look}
      url={url}
      onLoad={() => pictureKey && url && dispatch(pictureLoaded({ key: pictureKey, url }))}
    />
  );
}
