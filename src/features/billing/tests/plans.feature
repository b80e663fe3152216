Feature: Plans

  Scenario: Acceptance check 1: the sixth building page of a day opens the paywall
    Given a fresh install on the Free plan
    When I open 5 different building pages
    And I open a sixth building page
    Then the paywall says that I have opened today's free pages
    When I close the paywall and reopen one of the first five
    Then that page opens

  Scenario: Acceptance check 2: the quota resets at midnight UAE time
    Given a Free user whose quota is used up at 23:59 UAE time
    When midnight passes
    Then a new building page opens

  Scenario: Acceptance check 3: a Pro user's 21st save offers Investor
    Given a Pro user with 20 saved buildings
    When I save another building
    Then the paywall offers only Investor

  Scenario: Acceptance check 4: an Investor saves 25 buildings
    Given an Investor
    When I save 25 buildings
    Then all 25 appear in the Watchlist
