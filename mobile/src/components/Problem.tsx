import { useContext, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RevealScope } from '../hooks/useReveal';
import { Notice, type NoticeProps } from './Notice';

/** Something that went wrong, which screen readers announce. Without a text it is nothing. */
export function Problem({ text, tone = 'danger', icon }: Partial<NoticeProps>): ReactNode {
  const view = useRef<View>(null);
  const reveal = useContext(RevealScope);
  useAnnouncement(text);
  return (
    text !== undefined && (
      <View ref={view} role="alert" onLayout={() => reveal?.(view.current)}>
        <Notice text={text} tone={tone} icon={icon ?? 'alert-circle-outline'} />
      </View>
    )
  );
}
