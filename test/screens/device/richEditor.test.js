import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import RichEditor from '../../../device/RichEditor';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const fireWebViewEvent = (eventName, nativeEvent) =>
  fireEvent(screen.getByTestId('page'), eventName, { nativeEvent });

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'loads the typed text into a new WebView after %s',
  eventName => {
    const webViews = [];
    const createNodeMock = () => {
      webViews.push({ postMessage: jest.fn() });
      return webViews.at(-1);
    };
    render(
      <RichEditor testID="page" initialContentHTML="Hi" onChange={() => {}} />,
      { createNodeMock },
    );
    fireWebViewEvent('message', {
      data: JSON.stringify({ type: 'CONTENT_CHANGE', data: 'Hi Sam' }),
    });

    fireWebViewEvent(eventName);
    fireWebViewEvent('load');

    expect(webViews[1].postMessage).toHaveBeenCalledWith(
      JSON.stringify({ type: 'content', name: 'setHtml', data: 'Hi Sam' }),
    );
  },
);
