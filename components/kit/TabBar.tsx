import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TABS = [
  { route: 'index', name: 'home', icon: 'home' },
  { route: 'timeline', name: 'timeline', icon: 'list' },
  { route: 'trends', name: 'trends', icon: 'stats-chart' },
  { route: 'milestones', name: 'milestones', icon: 'star' },
  { route: 'more', name: 'more', icon: 'ellipsis-horizontal' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      role="navigation"
      justifyContent="center"
      backgroundColor="card"
      borderTopWidth={1}
      borderColor="rule"
      paddingBottom={insets.bottom}
    >
      <Row role="tablist" flex={1} maxWidth="column">
        {TABS.map(({ route, name, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const color = selected ? 'accent' : 'quiet';
          return (
            <Tappable
              key={route}
              role="tab"
              label={t(`common.tabs.${name}`)}
              selected={selected}
              onPress={() => navigation.navigate(route)}
              flexGrow={1}
              flexShrink={1}
              alignItems="center"
              justifyContent="center"
              gap="hair"
              paddingVertical="tight"
            >
              <Icon name={selected ? icon : `${icon}-outline`} color={color} />
              {/* Five names fill a small phone, so the large-text switch leaves them be. */}
              <Text
                size="small"
                fontFamily="bold"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Row>
  );
}
