import { useFormField } from '../../hooks/forms/useFormField';
import { useUsers } from '../../hooks/users/useUsers';
import { i18n } from '../../i18n';
import type { UserRead } from '../../types/api';
import { sortByName } from '../../utils/search';
import { Avatar } from '../common/Avatar';
import type { Option } from '../common/OptionList';
import {
  MultiPickerField,
  PickerField,
  type MultiPickerFieldProps,
  type PickerFieldProps,
} from '../forms/PickerField';

interface UserOptionProps {
  /** Returns the line under a user's name. The default is the role. */
  describeUser?: (user: UserRead) => string | undefined;
}

export function buildUserOptions(
  users: UserRead[],
  describeUser?: UserOptionProps['describeUser'],
): Option<string>[] {
  return sortByName(users).map((user) => ({
    value: user.id,
    label: user.name,
    description: describeUser?.(user) ?? i18n.t(`roles.${user.role}`),
    leading: <Avatar name={user.name} />,
  }));
}

/** A deactivated user is offered only while selected. */
function useSelectableUsers(selectedIds: (string | null)[]): UserRead[] {
  return useUsers().data.filter((user) => user.active || selectedIds.includes(user.id));
}

/** Holds a user id, or null. */
export function UserField({
  describeUser,
  ...fieldProps
}: Omit<PickerFieldProps<string>, 'options'> & UserOptionProps) {
  const users = useSelectableUsers([useFormField<string | null>(fieldProps.name).value]);
  return (
    <PickerField
      recentName="users"
      {...fieldProps}
      options={buildUserOptions(users, describeUser)}
    />
  );
}

/** Holds a list of user ids. */
export function MultiUserField({
  describeUser,
  ...fieldProps
}: Omit<MultiPickerFieldProps<string>, 'options'> & UserOptionProps) {
  const users = useSelectableUsers(useFormField<string[]>(fieldProps.name).value);
  return <MultiPickerField {...fieldProps} options={buildUserOptions(users, describeUser)} />;
}
