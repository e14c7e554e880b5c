import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { settings } from '@/constants/settings';
import { useOpenOutside } from '@/hooks/useOpenOutside';
import { phoneNumberFinder } from '@/lib/rules/links/phoneNumbers';
import { textParts } from '@/lib/rules/links/textParts';
import { Text } from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { text: string };

// A no-break space, and a word joiner after each dash.
const unbreakable = (text: string): string => text.replaceAll(' ', '\u00A0').replace(/[-–/]/g, '$&\u2060');

/**
 * What the town wrote, with its phone numbers, web and e-mail addresses as links. Never for a resident's text.
 * A screen reader cannot reach the links inside a Touch, or inside a View that is `accessible`.
 */
export function LinkedText({ text, ...props }: Props): ReactElement {
  const open = useOpenOutside();
  const parts = useMemo(() => textParts(text, phoneNumberFinder(settings.townCountry)), [text]);
  return (
    <Text selectable {...props}>
      {parts.map(({ text: part, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            // In a browser this makes it an anchor, which the keyboard can follow.
            {...{ href: url }}
            size={props.size}
            strong={props.strong}
            colour={props.colour ?? 'brand'}
            className="underline"
            onPress={(event) => {
              event.preventDefault();
              void open(url);
            }}
          >
            {url.startsWith('tel:') ? unbreakable(part) : part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}
