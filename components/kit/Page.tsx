import { useIsFocused, type Href } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnackbarClearance } from '@/lib/kit/feedback/snackbar';
import { goBack } from '@/lib/kit/forms/navigation';
import { SPACE } from '@/lib/kit/theme/tokens';
import { IconButton } from './Button';
import { Scroller } from './Scroller';
import { Column, Row } from './Stacks';
import { Text } from './Text';

export interface PageProps {
  /** Text, or a heading of the screen's own. */
  title: string | ReactElement;
  /** Shows a back arrow, which leads here when there is nothing to go back to. */
  backTo?: Href;
  /** The tab bar below keeps clear of the home bar, so the page need not. */
  inTabs?: boolean;
  /** Controls across from the title. */
  actions?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export const PAGE_PADDING = {
  paddingHorizontal: SPACE.cozy,
  paddingTop: SPACE.tight,
  paddingBottom: SPACE.roomy,
};

/** The frame of every screen, for content that scrolls by itself. */
export function PageFrame({ title, backTo, inTabs, actions, footer, children }: PageProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const clearance = footer ? footerHeight : 0;
  useEffect(() => {
    if (focused) useSnackbarClearance.setState({ footer: clearance, inTabs: Boolean(inTabs) });
  }, [focused, clearance, inTabs]);

  return (
    <Column
      flex={1}
      role="main"
      aria-hidden={!focused}
      // Otherwise a phone takes the page's views apart and remounts them whenever aria-hidden changes.
      collapsable={false}
      backgroundColor="ground"
      paddingTop={insets.top}
      paddingBottom={inTabs ? 0 : insets.bottom}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Column flex={1} width="100%" maxWidth="column" alignSelf="center">
          <Row
            minHeight="target"
            marginVertical="tight"
            paddingLeft={backTo ? 'hair' : 'cozy'}
            paddingRight="tight"
          >
            {backTo && (
              <IconButton icon="arrow-back" label={t('common.back')} onPress={() => goBack(backTo)} />
            )}
            <Column flex={1}>
              {typeof title === 'string' ? (
                <Text role="heading" aria-level={1} size={backTo ? 'lead' : 'page'} bold>
                  {title}
                </Text>
              ) : (
                title
              )}
            </Column>
            {actions}
          </Row>
          <Column flex={1}>{children}</Column>
          {footer && (
            <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              <Column paddingHorizontal="cozy" paddingVertical="snug" gap="tight">
                {footer}
              </Column>
            </View>
          )}
        </Column>
      </KeyboardAvoidingView>
    </Column>
  );
}

/** A screen whose content scrolls. Long lists use `ListPage`. */
export function Page({ children, ...frame }: PageProps): ReactElement {
  return (
    <PageFrame {...frame}>
      <Scroller contentStyle={{ ...PAGE_PADDING, gap: SPACE.cozy }}>{children}</Scroller>
    </PageFrame>
  );
}
