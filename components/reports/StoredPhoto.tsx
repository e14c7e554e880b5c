import { useEffect, useState, type ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { fetchPhotoUrl } from '@/lib/queries/reportPhotos';
import { selectUserId } from '@/store/account/slice';
import { Photo } from './Photo';

type Props = { photoKey: string; label: string };

/** Report photos are private, so each is fetched by a short-lived link. Until there is one, the placeholder shows. */
export function StoredPhoto({ photoKey, label }: Props): ReactElement {
  const userId = useAppSelector(selectUserId);
  const [url, setUrl] = useState<string | null>();
  // The clock moves with every reply from the server, which is when a failed link is worth asking for again.
  const retry = useAppSelector((state) => url === null && state.clock.phoneTime);
  const hasUrl = !!url;
  useEffect(() => {
    if (userId && !hasUrl) fetchPhotoUrl(userId, photoKey).then(setUrl, () => setUrl(null));
  }, [userId, photoKey, hasUrl, retry]);
  return <Photo url={url} label={label} />;
}
