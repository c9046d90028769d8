import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { Wordmark } from '../../components/Wordmark';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen() {
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <Screen>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerClassName="grow">
        <View className="grow px-6 pb-6" style={{ paddingTop: insets.top + 24 }}>
          <View aria-hidden className="absolute inset-0">
            <WelcomeIllustration />
          </View>
          <Wordmark />
        </View>
        <View className="gap-4 px-6" style={{ paddingBottom: insets.bottom + 12 }}>
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
          ) : (
            <EmailForm
              initialEmail={email}
              onCodeSent={(recipient) => {
                setEmail(recipient);
                setIsCodeSent(true);
              }}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
