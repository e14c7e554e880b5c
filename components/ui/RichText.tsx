import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { settings } from '@/constants/settings';
import { useBottomSpace } from '@/hooks/useLayout';
import { useOpenOutside } from '@/hooks/useOpenOutside';
import { usePalette } from '@/hooks/usePalette';
import type { Loadable } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import { DocumentView } from '@/lib/device/DocumentView';
import { useTextScale } from '@/lib/device/textScale';
import { pictureUrl } from '@/lib/queries/pictures';
import { articleDocument, type Article } from '@/lib/rules/richText/articleDocument';
import { LoadState, type EmptyProps } from './LoadState';
import { Scroll } from './Scroll';

export function RichText({ title, caption, coverUrl, bodyHtml }: Article): ReactElement {
  const open = useOpenOutside();
  const palette = usePalette();
  const textScale = useTextScale();
  const bottomSpace = useBottomSpace();
  const html = useMemo(
    () =>
      articleDocument(
        { title, caption, coverUrl, bodyHtml },
        { palette, textScale, bottomSpace, ownPicturesUrl: pictureUrl(''), country: settings.townCountry },
      ),
    [title, caption, coverUrl, bodyHtml, palette, textScale, bottomSpace],
  );

  const hasPictures = !!coverUrl || html.includes('<img');
  const pictureAttempt = useAppSelector((state) => (hasPictures ? state.appState.refetchCount : 0));

  return (
    <DocumentView
      html={html}
      label={title}
      background={palette.page}
      pictureAttempt={pictureAttempt}
      onLink={(url) => void open(url)}
    />
  );
}

type Props = PropsWithChildren<{
  article: Article | undefined;
  state: Loadable;
  empty?: EmptyProps;
  heading?: ReactElement;
}>;

/** A page that is one article. Until that is there, it shows `heading`, the reason and `children`. */
export function ArticlePage({ article, state, empty, heading, children }: Props): ReactElement {
  if (!article) {
    return (
      <Scroll>
        {heading}
        <LoadState of={state} empty={empty} />
        {children}
      </Scroll>
    );
  }
  return (
    <>
      {state.problem && (
        <View className="w-full max-w-page self-center px-4 pt-4">
          <LoadState of={state} />
        </View>
      )}
      <RichText {...article} />
    </>
  );
}
