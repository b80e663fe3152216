Feature: Accounts

  Scenario: Acceptance check 10: signing in merges the watchlists
    Given an account that holds "way-2" and "way-3"
    And I am signed out and have saved "way-1" and "way-2"
    When I sign in to that account
    Then the watchlist shows 3 buildings
    And the account holds the same 3 buildings

  Scenario: Acceptance check 12: deleting the account
    Given I am signed in and have saved "way-1"
    When I choose to delete my account in Profile
    Then I am told that my subscription continues and where to cancel it
    When I confirm
    Then I am signed out
    And the server has no account and no watchlist
    And I can still save "way-2" beside my local copy

  Scenario: A deletion that does not reach the server
    Given I am signed in and have saved "way-1"
    And the server cannot be reached
    When I choose to delete my account in Profile
    And I confirm
    Then I am told that it failed, and I stay signed in
