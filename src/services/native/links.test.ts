import { Linking } from 'react-native';
import { nativeLinks } from './links';

it.each([
    ['+1 (555) 010-0199', 'tel:+15550100199'],
    ['555-0199 ext. 12', 'tel:5550199,12'],
])('dials %s as %s', async (phoneNumber, expected) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await nativeLinks.openDialer(phoneNumber);
    expect(openUrl).toHaveBeenLastCalledWith(expected);
});
