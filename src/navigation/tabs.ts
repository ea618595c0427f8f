import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabParamList } from './types';

export const Tabs = createBottomTabNavigator<TabParamList>();
