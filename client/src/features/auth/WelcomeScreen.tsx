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
        <View className="px-6" style={{ paddingTop: insets.top + 24 }}>
          <Wordmark />
        </View>
        <View aria-hidden className="min-h-6 grow overflow-hidden">
          <WelcomeIllustration />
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
