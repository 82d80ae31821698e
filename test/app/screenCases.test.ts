import {expect, test} from '@jest/globals';
import {ROLES, type Role} from '@pumpsetu/domain';
import {findFocusedRoute, getStateFromPath} from '@react-navigation/native';
import {screensFor} from '../../src/app/navigation/screensByRole';
import {listScreenCases} from '../support/screenCases';

function getScreenName(role: Role, path: string) {
  const state = getStateFromPath(path, screensFor(role).addresses);
  return findFocusedRoute(state!)?.name;
}

test.each(ROLES)('the browser test opens every screen of the %s role', role => {
  const {inTabs, onStack} = screensFor(role);
  const registeredNames = [...inTabs, ...onStack].map(screen => screen.name);
  const testedNames = listScreenCases(role).map(({path}) =>
    getScreenName(role, path),
  );
  expect(new Set(testedNames)).toEqual(new Set(registeredNames));
});
