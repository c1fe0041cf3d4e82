import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import DialogProvider from './src/components/DialogProvider.js';
import DraftProvider from './src/components/DraftProvider.js';
import ErrorBoundary from './src/components/ErrorBoundary.js';
import NoticeOverlay from './src/components/NoticeOverlay.js';
import ServicesProvider from './src/components/ServicesProvider.js';
import TabBar from './src/components/TabBar.js';
import useStartup from './src/hooks/useStartup.js';
import Animator from './src/screens/Animator.js';
import ArScene from './src/screens/ArScene.js';
import Copy from './src/screens/Copy.js';
import Edit from './src/screens/Edit.js';
import Home from './src/screens/Home.js';
import Lesson from './src/screens/Lesson.js';
import Library from './src/screens/Library.js';
import Review from './src/screens/Review.js';
import Settings from './src/screens/Settings.js';
import Tutorials from './src/screens/Tutorials.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function Tabs() {
    return (
        <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            <Tab.Screen name="Create" component={Home} />
            <Tab.Screen name="Library" component={Library} initialParams={{ kind: 'doodle' }} />
            <Tab.Screen name="Tutorials" component={Tutorials} />
            <Tab.Screen name="Settings" component={Settings} />
        </Tab.Navigator>
    );
}

function Navigation() {
    return (
        <NavigationContainer>
            {/* A full-screen back swipe would take the eraser's and the scene's drags. */}
            <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
                <Stack.Screen name="Tabs" component={Tabs} />
                <Stack.Screen name="Copy" component={Copy} />
                <Stack.Screen name="Edit" component={Edit} />
                <Stack.Screen name="Animator" component={Animator} />
                <Stack.Screen name="ArScene" component={ArScene} />
                <Stack.Screen name="Review" component={Review} />
                <Stack.Screen name="Lesson" component={Lesson} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}

/** `services` holds one object per device capability. docs/architecture.md lists them. */
export default function App({ services }) {
    const store = useStartup(services);
    if (!store) {
        return null;
    }
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ServicesProvider services={services}>
                    <StoreProvider store={store}>
                        <StatusBar style="light" />
                        <ErrorBoundary>
                            <ActionSheetProvider>
                                <DialogProvider>
                                    <DraftProvider>
                                        <Navigation />
                                    </DraftProvider>
                                </DialogProvider>
                            </ActionSheetProvider>
                        </ErrorBoundary>
                        <NoticeOverlay />
                    </StoreProvider>
                </ServicesProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
