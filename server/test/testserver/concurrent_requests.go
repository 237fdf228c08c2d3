package testserver

import "sync"

// CollectConcurrentStatuses calls send requestCount times at once and returns the statuses in index order.
func CollectConcurrentStatuses(requestCount int, send func(index int) Response) []int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()
	return statuses
}

// CountConcurrentStatuses counts the result of CollectConcurrentStatuses by status.
func CountConcurrentStatuses(requestCount int, send func(index int) Response) map[int]int {
	countByStatus := map[int]int{}
	for _, status := range CollectConcurrentStatuses(requestCount, send) {
		countByStatus[status]++
	}
	return countByStatus
}
