import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { ServicesProvider } from '@/services/ServicesContext';
import { startSessionManager, type SessionManager } from '@/session/sessionManager';
import { SessionScope } from '@/session/SessionScope';
import { createSessionFixture, createSignInResult } from '../../test/support/sessionFixture';
import { useDraftForm } from './useDraftForm';
import { useMessageDraft } from './useMessageDraft';
import { useToday } from './useToday';

let { services } = createSessionFixture();
let manager: SessionManager;

function Providers({ children }: { children: ReactNode }) {
    return (
        <ServicesProvider services={services}>
            <SessionScope manager={manager}>{children}</SessionScope>
        </ServicesProvider>
    );
}

beforeEach(async () => {
    ({ services } = createSessionFixture());
    manager = await startSessionManager(services);
    await manager.signIn(createSignInResult('first'));
});
afterEach(() => manager.stop());

describe('useMessageDraft', () => {
    it('empties a second composer of the same conversation after a send', async () => {
        services.network.setOnline(false);
        const renderComposer = () =>
            renderHook(() => useMessageDraft('member'), { wrapper: Providers });
        const coveredComposer = renderComposer();
        act(() => coveredComposer.result.current.changeText('abc'));
        const visibleComposer = renderComposer();
        await act(() => visibleComposer.result.current.send());
        expect(coveredComposer.result.current.text).toBe('');
    });
});

describe('useDraftForm', () => {
    function renderForm(onSubmit = jest.fn()) {
        return renderHook(
            () => useDraftForm('journal', { initialValues: { body: '' }, onSubmit }),
            { wrapper: Providers },
        );
    }

    async function renderFormWithText(onSubmit = jest.fn()) {
        const form = renderForm(onSubmit);
        await act(() => form.result.current.setFieldValue('body', 'abc'));
        return form;
    }

    it('keeps text when the user leaves at once', async () => {
        (await renderFormWithText()).unmount();
        expect(renderForm().result.current.values.body).toBe('abc');
    });

    it('restores text after the app is killed', async () => {
        (await renderFormWithText()).unmount();
        const killedManager = manager;
        await killedManager.store.getState().session?.storage.close();
        manager = await startSessionManager(services);
        await killedManager.stop();
        const form = renderForm();
        await act(() => manager.store.getState().session!.queryClient.refetchQueries());
        expect(form.result.current.values.body).toBe('abc');
    });

    it('clears the draft after a submission', async () => {
        const form = await renderFormWithText();
        await act(() => form.result.current.submitForm());
        form.unmount();
        expect(renderForm().result.current.values.body).toBe('');
    });

    it('keeps the draft and reports the error of a failed submission', async () => {
        const error = new Error('onSubmit failed.');
        const form = await renderFormWithText(jest.fn().mockRejectedValue(error));
        await act(() => form.result.current.submitForm());
        expect(form.result.current.submitError).toBe(error);
        expect(renderForm().result.current.values.body).toBe('abc');
    });

    it('submits once for three quick taps', async () => {
        const onSubmit = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 0)));
        const { result } = await renderFormWithText(onSubmit);
        await act(() => Promise.all([1, 2, 3].map(() => result.current.submitForm())));
        expect(onSubmit).toHaveBeenCalledTimes(1);
    });
});

describe('useToday', () => {
    beforeEach(() => services.clock.setTime('2030-01-11T04:50:00Z'));

    it('is the organization’s date', () => {
        expect(renderHook(useToday, { wrapper: Providers }).result.current).toBe('2030-01-10');
    });

    it('rolls over at the organization’s midnight', () => {
        const { result } = renderHook(useToday, { wrapper: Providers });
        act(() => services.clock.setTime('2030-01-11T05:00:00Z'));
        expect(result.current).toBe('2030-01-11');
    });
});
