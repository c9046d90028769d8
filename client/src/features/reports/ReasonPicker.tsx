import { reportInputSchema, type ReportInput } from '@bendline/core/schemas/report';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';

type Reason = ReportInput['reason'];

const REASON_LABELS: Record<Reason, string> = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or hate',
  dangerous: 'Dangerous riding',
  inappropriate: 'Sexual or violent content',
  privacy: 'Gives away private details',
  other: 'Something else',
};

interface ReasonPickerProps {
  value: Reason | undefined;
  onChange: (reason: Reason) => void;
}

export function ReasonPicker({ value, onChange }: ReasonPickerProps) {
  return (
    <Card role="radiogroup" aria-label="Reason">
      {reportInputSchema.shape.reason.options.map((reason, index) => {
        const isSelected = reason === value;
        return (
          <View key={reason} className={`border-border ${index > 0 ? 'border-t' : ''}`}>
            <ListRow
              role="radio"
              aria-checked={isSelected}
              label={REASON_LABELS[reason]}
              trailing={
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  size={24}
                  color={isSelected ? 'accentText' : 'muted'}
                />
              }
              onPress={() => onChange(reason)}
            />
          </View>
        );
      })}
    </Card>
  );
}
